import {
  COMMANDS_BY_TYPE,
  DEFAULT_SETTINGS,
  type DeliveredCommand,
  type DeviceReport,
  type DeviceSettings,
  type Fix,
  type HardwareType,
  MAX_ACKS_PER_REPORT,
  MAX_FIXES_PER_REPORT,
} from '@midmar/core';
import {reportedFixOf} from './link.ts';

/** A robot has no interval setting. */
const ROBOT_INTERVAL_S = 2;
const DRAIN_PCT_PER_FIX: Record<HardwareType, number> = {
  trackerB: 0.002,
  trackerBPlus: 0.001,
  robot: 0.003,
};
const DRAIN_PCT_PER_STRIKE = 0.2;

/** What a device holds and decides, apart from its radio and its timer. */
export class Firmware {
  settings: DeviceSettings;
  reporting = true;

  private readonly fixes: Fix[] = [];
  private readonly acks: DeviceReport['acks'] = [];
  private readonly answered = new Set<string>();
  private newestFixAt: number | null = null;

  constructor(
    private readonly type: HardwareType,
    public batteryPct: number,
    settings: DeviceSettings = {},
  ) {
    this.settings = {...DEFAULT_SETTINGS[type], ...settings};
  }

  get intervalMs(): number {
    return (this.settings.reportIntervalS ?? ROBOT_INTERVAL_S) * 1000;
  }

  /** The fixes and acknowledgements that the server has not yet taken. */
  get unsent(): number {
    return this.fixes.length + this.acks.length;
  }

  log(fix: Fix | null): void {
    if (fix && fix.t !== this.newestFixAt) {
      this.newestFixAt = fix.t;
      this.fixes.push(fix);
      this.drain(DRAIN_PCT_PER_FIX[this.type]);
    }
  }

  /** Oldest first. It all stays queued until `forget`. */
  nextReport(): DeviceReport {
    return {
      fixes: this.fixes.slice(0, MAX_FIXES_PER_REPORT).map(reportedFixOf),
      batteryPct: Math.round(this.batteryPct),
      acks: this.acks.slice(0, MAX_ACKS_PER_REPORT),
    };
  }

  forget(taken: DeviceReport): void {
    this.fixes.splice(0, taken.fixes.length);
    this.acks.splice(0, taken.acks.length);
  }

  /** True if the command was carried out now. A repeat is only acknowledged again. */
  obey(command: DeliveredCommand, now: number): boolean {
    const {id, kind, expiresAt} = command;
    const isNew = !this.answered.has(id);
    if (isNew && Date.parse(expiresAt) < now) {
      return false;
    }
    const ok = COMMANDS_BY_TYPE[this.type].includes(kind);
    this.answered.add(id);
    this.acks.push({id, ok});
    if (isNew && ok) {
      this.carryOut(command);
    }
    return isNew && ok;
  }

  private carryOut({kind, payload}: DeliveredCommand) {
    if (kind === 'applySettings') {
      this.settings = {...this.settings, ...payload};
    } else if (kind === 'trigger') {
      this.drain(DRAIN_PCT_PER_STRIKE);
    } else {
      this.reporting = kind === 'start';
    }
  }

  private drain(pct: number) {
    this.batteryPct = Math.max(0, this.batteryPct - pct);
  }
}
