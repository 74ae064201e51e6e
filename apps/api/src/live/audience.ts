const NOBODY: readonly never[] = [];

/** Members by key, so that an event finds its own without looking at anyone else. */
export class Audience<Member> {
  // Arrays, as nearly every key has one member, and a Set each would cost several times the memory.
  private readonly members = new Map<string, readonly Member[]>();

  of(key: string): readonly Member[] {
    return this.members.get(key) ?? NOBODY;
  }

  join(key: string, member: Member): void {
    this.members.set(key, [...this.of(key), member]);
  }

  leave(key: string, member: Member): void {
    const others = this.of(key).filter((other) => other !== member);
    if (others.length > 0) this.members.set(key, others);
    else this.members.delete(key);
  }
}
