/** What the triggers in the migrations announce. A city or a legal text announces `*`: everything. */
export type Topic = `venue:${string}` | `city:${string}` | `user:${string}` | '*';

export const CHANGES_CHANNEL = 'changes';

const MOST_TOPICS = 50_000;

/** Turns the database's announcements into versions, so a cache can tell when it is outdated. */
export class ChangeFeed {
  private readonly versions = new Map<string, number>();
  private latest = 0;
  private floor = 0;
  private hearing = true;

  /** @param caughtUp Resolves once every change committed so far has been announced here. */
  constructor(readonly caughtUp: () => Promise<void>) {}

  announce(topic: string): void {
    this.latest += 1;
    if (topic === '*' || this.versions.size >= MOST_TOPICS) {
      this.versions.clear();
      this.floor = this.latest;
    } else {
      this.versions.set(topic, this.latest);
    }
  }

  /** While announcements cannot be heard no version repeats, so nothing is served from a cache. */
  setHearing(hearing: boolean): void {
    this.hearing = hearing;
    this.announce('*');
  }

  /** No topic has a greater one yet. */
  get latestVersion(): number {
    return this.latest;
  }

  versionOf(topic: Topic): number {
    if (!this.hearing) return (this.latest += 1);
    return this.versions.get(topic) ?? this.floor;
  }
}
