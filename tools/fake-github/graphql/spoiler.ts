import { isNodeFault, type FaultRule, type NodeFault } from '../http/faults';

/** Applies the node faults that match one request. */
export class Spoiler {
  private readonly rules: FaultRule[];
  private readonly struck = new Set<FaultRule>();

  constructor(rules: FaultRule[]) {
    this.rules = rules;
  }

  /** Whether this node suffers that fault here. Asking uses the fault up. */
  strikes(id: unknown, kind: NodeFault['as']): boolean {
    const rule = this.rules.find(
      ({ fault }) =>
        isNodeFault(fault) && fault.node === id && fault.as === kind,
    );
    if (rule && !this.struck.has(rule)) {
      this.struck.add(rule);
      rule.hits++;
    }
    return rule !== undefined;
  }

  /** Nulls all but `id` and `__typename` of each malformed node, against the schema. */
  malform(value: unknown): void {
    if (this.rules.length === 0 || typeof value !== 'object' || !value) {
      return;
    }
    const broken = 'id' in value && this.strikes(value.id, 'malform');
    for (const [key, child] of Object.entries(value)) {
      if (broken && key !== 'id' && key !== '__typename') {
        Object.assign(value, { [key]: null });
      } else {
        this.malform(child);
      }
    }
  }
}
