import {Injectable} from '@nestjs/common';
import {
  Refusal,
  type Device,
  type DeviceChanges,
  type DeviceClaim,
  type EditTime,
  type NewPhoneTracker,
  type PhoneTracker,
} from '@midmar/core';
import {DataSource, type EntityManager} from 'typeorm';
import {findStabledCamel} from '../camels/edit-camel.ts';
import {changeSettings} from '../commands/issue-command.ts';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {Clock} from '../platform/clock.ts';
import {Throttle, type RateLimit} from '../platform/throttle.ts';
import {Turns} from '../platform/turns.ts';
import {applyEdit} from '../records/apply-edit.ts';
import {findOwned, findRepeat, writeAsOwner} from '../records/ownership.ts';
import {claimUnit} from './claim.ts';
import {DeviceEntity} from './device.entity.ts';
import {toDevice} from './device.mapper.ts';
import {applySwap, lockPair} from './fitting.ts';
import {provisionUnit, rotateSecret} from './inventory.ts';
import {releaseDevice} from './release.ts';

const FAILED_CLAIMS: RateLimit = {name: 'claim', tries: 10, perS: 15 * 60};

@Injectable()
export class DevicesService {
  private readonly claimTurns = new Turns();

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly deadlines: RoundDeadlines,
  ) {}

  async list(ownerId: string): Promise<Device[]> {
    const devices = await this.database.manager.find(DeviceEntity, {
      where: {ownerId},
      order: {createdAt: 'ASC', id: 'ASC'},
    });
    return devices.map(device => this.present(device));
  }

  async get(ownerId: string, id: string): Promise<Device> {
    return this.present(
      await findOwned(this.database.manager, DeviceEntity, ownerId, id),
    );
  }

  /** An owner's claims take turns, or a whole stable claimed at once would count as that many guesses. */
  claim(ownerId: string, claim: DeviceClaim): Promise<Device> {
    return this.claimTurns.take(ownerId, () =>
      this.throttle.countingRefusals(FAILED_CLAIMS, ownerId, () =>
        writeAsOwner(this.database, ownerId, async manager =>
          this.present(
            await claimUnit(manager, ownerId, claim, this.clock.date()),
          ),
        ),
      ),
    );
  }

  addPhone(ownerId: string, phone: NewPhoneTracker): Promise<PhoneTracker> {
    return writeAsOwner(this.database, ownerId, async manager => {
      const repeat = await findRepeat(manager, DeviceEntity, ownerId, phone.id);
      if (repeat) {
        // The first secret went with the reply that was lost.
        return this.withNewSecret(manager, repeat);
      }
      const now = this.clock.date();
      const {serial, secret} = await provisionUnit(manager, 'phone', now);
      const device = await claimUnit(manager, ownerId, {...phone, serial}, now);
      return {device: this.present(device), secret};
    });
  }

  renewPhoneSecret(ownerId: string, id: string): Promise<PhoneTracker> {
    return writeAsOwner(this.database, ownerId, async manager =>
      this.withNewSecret(
        manager,
        await findOwned(manager, DeviceEntity, ownerId, id),
      ),
    );
  }

  async update(
    ownerId: string,
    id: string,
    {displayName, camelId, settings}: DeviceChanges,
    time: EditTime,
  ): Promise<Device> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const pair = {deviceId: id, camelId: camelId ?? null};
      await lockPair(manager, ownerId, pair);
      const device = await findOwned(manager, DeviceEntity, ownerId, id);
      if (camelId) {
        await findStabledCamel(manager, ownerId, camelId);
      }
      await applyEdit(manager, device, {displayName}, time);
      if (settings) {
        await changeSettings(manager, device, settings, time, this.clock.now());
      }
      if (camelId !== undefined) {
        await applySwap(manager, ownerId, pair, time);
      }
      return this.present(await findOwned(manager, DeviceEntity, ownerId, id));
    });
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.deadlines.settle(ownerId);
    await writeAsOwner(this.database, ownerId, manager =>
      releaseDevice(manager, ownerId, id, this.clock.now()),
    );
  }

  private async withNewSecret(
    manager: EntityManager,
    device: DeviceEntity,
  ): Promise<PhoneTracker> {
    if (device.type !== 'phone') {
      throw new Refusal('not_for_this_device');
    }
    const {secret} = await rotateSecret(manager, device.serial);
    return {device: this.present(device), secret};
  }

  private present(device: DeviceEntity): Device {
    return toDevice(device, this.clock.now());
  }
}
