import type { VNode } from "preact";

import { MAX_FILE_MEGABYTES } from "../../imports/import-limits.js";
import type { Message } from "../../localization/message.js";
import type { ProblemCode } from "../../problems/problems.schemas.js";
import { LinkButton } from "./buttons.js";
import { common } from "./common.messages.js";
import { Card } from "./containers.js";
import { SignedOutLayout } from "./html-document.js";
import { Layout } from "./layout.js";
import { usePage } from "./page-context.js";
import { getSectionPath, SECTIONS } from "./sections.js";

const messages = {
  refused: { en: "That did not work", ru: "Не получилось" },
  notFound: { en: "Nothing is here", ru: "Здесь ничего нет" },
  unexpected: {
    en: "The gateway could not finish the request. Try again, and if it repeats, look at the gateway’s log.",
    ru: "Шлюз не смог выполнить запрос. Повторите попытку, а если ошибка останется, посмотрите журнал шлюза.",
  },
};

const REASONS: Partial<Record<ProblemCode, Message>> = {
  not_found: {
    en: "It was deleted, or the address is mistyped.",
    ru: "Объект удалён, или в адресе опечатка.",
  },
  invalid_request: {
    en: "The request is not valid any more. Open the page again.",
    ru: "Запрос недействителен. Откройте страницу заново.",
  },
  no_rights: {
    en: "The form is out of date. Open the page again and repeat the action.",
    ru: "Форма устарела. Откройте страницу заново и повторите действие.",
  },
  payload_too_large: {
    en: "The file is larger than {limit} MB. Split it.",
    ru: "Файл больше {limit} МБ. Разделите его.",
    values: { limit: MAX_FILE_MEGABYTES },
  },
  licence_exhausted: {
    en: "No provider licence is free. Release one on another device, or install a new licence.",
    ru: "Нет свободных лицензий провайдера. Освободите лицензию на другом устройстве или установите новую.",
  },
  signing_unavailable: {
    en: "Signing is not set up. Create a certificate authority under Certificates; the gateway also needs SIGNING_KEY_ENCRYPTION_KEY.",
    ru: "Подписание не настроено. Создайте удостоверяющий центр в разделе «Сертификаты»; шлюзу также нужен параметр SIGNING_KEY_ENCRYPTION_KEY.",
  },
  id_conflict: {
    en: "The data changed after the preview, so nothing was imported. Upload the file again.",
    ru: "После предпросмотра данные изменились, поэтому ничего не импортировано. Загрузите файл заново.",
  },
  unavailable: {
    en: "The database does not answer. Check PostgreSQL and try again.",
    ru: "База данных не отвечает. Проверьте PostgreSQL и повторите попытку.",
  },
};

export function ErrorPage({ code }: { code: ProblemCode }): VNode {
  const { t, path, administratorLogin } = usePage();
  const title = t(code === "not_found" ? messages.notFound : messages.refused);
  const section =
    SECTIONS.find((candidate) => candidate.path === getSectionPath(path)) ?? SECTIONS[0];
  const content = (
    <Card>
      <p>{t(REASONS[code] ?? messages.unexpected)}</p>
      <div class="row">
        <LinkButton path={section.path} label={common.back} look="filled" />
      </div>
    </Card>
  );
  return administratorLogin ? (
    <Layout title={title} isNarrow>
      {content}
    </Layout>
  ) : (
    <SignedOutLayout title={title}>{content}</SignedOutLayout>
  );
}
