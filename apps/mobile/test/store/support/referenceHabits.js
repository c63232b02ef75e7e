const shift = (date, days) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** The habit rules with no pages, summary or counts: every day in full, scanned on every question. */
export class ReferenceHabits {
  active = new Map();
  days = new Map();
  today;

  #day(date) {
    if (!this.days.has(date)) this.days.set(date, { list: [], ticks: new Set(), frozen: false });
    return this.days.get(date);
  }

  #activeIds() {
    return [...this.active].filter(([, on]) => on).map(([id]) => id);
  }

  listOn(date) {
    if (date > this.today) return [];
    return date === this.today ? this.#activeIds() : this.#day(date).list;
  }

  /** Lives through each midnight up to `today`. */
  arriveAt(today) {
    for (let date = this.today; this.started && date < today; date = shift(date, 1)) {
      const day = this.#day(date);
      const lived = day.frozen && day.list.some((id) => day.ticks.has(id));
      if (date === this.today || !lived)
        Object.assign(day, { list: this.#activeIds(), frozen: true });
    }
    this.today = today;
  }

  /** `on` is undefined for a deletion. Its ticks stay here, since past results must not change. */
  change(id, on) {
    this.started = true;
    if (on === undefined) this.active.delete(id);
    else this.active.set(id, on);
    for (const [date, day] of this.days) if (date >= this.today) day.frozen = false;
  }

  tick(id, daysAgo, done) {
    const date = shift(this.today, -daysAgo);
    if (daysAgo > 1 || !this.active.has(id) || !this.listOn(date).includes(id)) return;
    const day = this.#day(date);
    day.list = this.listOn(date);
    day.ticks[done ? 'add' : 'delete'](id);
  }

  status(date) {
    const list = this.listOn(date);
    return {
      required: list.length,
      done: list.filter((id) => this.#day(date).ticks.has(id)).length,
    };
  }

  /** Of the whole list, or of one habit. */
  runs(id) {
    const counts = (date) => {
      if (id) return this.listOn(date).includes(id) && this.#day(date).ticks.has(id);
      const { done, required } = this.status(date);
      return required > 0 && done === required;
    };
    const runEndingOn = (date) => (counts(date) ? 1 + runEndingOn(shift(date, -1)) : 0);
    return {
      run: runEndingOn(counts(this.today) ? this.today : shift(this.today, -1)),
      best: Math.max(0, ...[...this.days.keys()].map(runEndingOn)),
    };
  }
}
