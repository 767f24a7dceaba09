/** How often each action, outcome and fault occurred over all histories. */
export class Statistics {
  private readonly countsByEvent = new Map<string, number>();

  countEvent(name: string) {
    this.countsByEvent.set(name, this.getCount(name) + 1);
  }

  getCount(name: string) {
    return this.countsByEvent.get(name) ?? 0;
  }

  formatTable() {
    return [...this.countsByEvent.keys()]
      .sort()
      .map((name) => `${String(this.getCount(name)).padStart(7)}  ${name}\n`)
      .join("");
  }
}
