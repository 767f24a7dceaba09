type EmployeeRow = [login: string, name: string, department: string, position: string];

const HEAD_OFFICE: EmployeeRow[] = [
  ["a.belova", "Anna Belova", "Finance", "Finance Director"],
  ["m.kuznetsova", "Maria Kuznetsova", "Procurement", "Head of Procurement"],
  ["s.orlov", "Sergey Orlov", "Management", "Chief Executive"],
  ["d.sokolov", "Dmitry Sokolov", "Accounting", "Chief Accountant"],
  ["e.petrova", "Elena Petrova", "Human Resources", "Head of Human Resources"],
  ["a.volkov", "Alexey Volkov", "Logistics", "Warehouse Manager"],
  ["o.novikova", "Olga Novikova", "Legal", "General Counsel"],
  ["p.morozov", "Pavel Morozov", "Finance", "Financial Analyst"],
  ["i.lebedeva", "Irina Lebedeva", "Accounting", "Accountant"],
  ["k.egorov", "Kirill Egorov", "IT", "Head of IT"],
  ["n.fomin", "Nikita Fomin", "Logistics", "Transport Planner"],
  ["y.zaitseva", "Yulia Zaitseva", "Finance", "Treasurer"],
  ["r.gusev", "Roman Gusev", "Construction", "Site Manager"],
  ["d.frolova", "Daria Frolova", "Management", "Office Manager"],
  ["t.karimov", "Timur Karimov", "Sales", "Sales Director"],
  ["s.lindgren", "Sofia Lindgren", "Sales", "Export Manager"],
  ["m.antonov", "Maxim Antonov", "Procurement", "Buyer"],
  ["v.romanova", "Vera Romanova", "Legal", "Lawyer"],
  ["g.sarkisyan", "Georgy Sarkisyan", "Construction", "Chief Engineer"],
  ["a.kim", "Alina Kim", "IT", "Systems Administrator"],
];

const URAL_BRANCH: EmployeeRow[] = [
  ["i.semenov", "Игорь Семёнов", "Дирекция филиала", "Заместитель директора"],
  ["t.orekhova", "Татьяна Орехова", "Юридический отдел", "Ведущий юрист"],
  ["v.gromov", "Виктор Громов", "Дирекция филиала", "Директор филиала"],
  ["n.kovaleva", "Наталья Ковалёва", "Отдел кадров", "Начальник отдела кадров"],
  ["a.tikhonov", "Артём Тихонов", "Склад", "Начальник склада"],
  ["l.vlasova", "Людмила Власова", "Бухгалтерия", "Главный бухгалтер"],
  ["r.galiev", "Руслан Галиев", "Отдел логистики", "Руководитель отдела"],
  ["e.mironova", "Екатерина Миронова", "Отдел продаж", "Руководитель отдела"],
  ["s.belyaev", "Степан Беляев", "Отдел снабжения", "Специалист по закупкам"],
  ["k.zhukova", "Ксения Жукова", "Бухгалтерия", "Бухгалтер"],
  ["f.ershov", "Фёдор Ершов", "Склад", "Старший кладовщик"],
  ["m.nikitina", "Марина Никитина", "Отдел продаж", "Менеджер по работе с клиентами"],
  ["d.korolev", "Денис Королёв", "Отдел логистики", "Диспетчер"],
  ["a.safina", "Алсу Сафина", "Отдел кадров", "Специалист по кадрам"],
  ["b.lapin", "Борис Лапин", "Охрана труда", "Инженер по охране труда"],
  ["p.denisova", "Полина Денисова", "Дирекция филиала", "Секретарь"],
  ["y.markov", "Ярослав Марков", "Отдел продаж", "Менеджер по продажам"],
  ["z.ilyina", "Зоя Ильина", "Отдел снабжения", "Начальник отдела"],
];

const FORMER_EMPLOYEES: EmployeeRow[] = [
  ["l.baranov", "Leonid Baranov", "Procurement", "Buyer"],
  ["o.krylov", "Олег Крылов", "Склад", "Кладовщик"],
];

export const employees = [...HEAD_OFFICE, ...URAL_BRANCH, ...FORMER_EMPLOYEES].map((row) => {
  const [login, name, department, position] = row;
  return { id: login, login, name, department, position, active: !FORMER_EMPLOYEES.includes(row) };
});
