import type {
  DeviceKind,
  DeviceMenu,
  DeviceOption,
} from '../../protocol/media';

type Choices = Partial<Record<DeviceKind, DeviceOption>>;

const CHOICES_KEY = 'deviceChoices';
const BROWSER_KINDS = {
  microphone: 'audioinput',
  speaker: 'audiooutput',
  camera: 'videoinput',
};
/** Until access is allowed a device has no id. Chromium also lists the system's choices a second time. */
const NOT_IDS = ['', 'default', 'communications'];

function recall(): Choices {
  try {
    return JSON.parse(localStorage.getItem(CHOICES_KEY) ?? '{}');
  } catch {
    return {};
  }
}

/** What is plugged in, and which of it to use: a headset just plugged in, else the choice, else the default. */
export class DeviceList {
  private all: MediaDeviceInfo[] | null = null;
  private choices = recall();
  private headset: Partial<Record<DeviceKind, string>> = {};

  async refresh(): Promise<void> {
    const before = this.usable('microphone');
    this.all = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
    // A list that was empty may only have been hidden.
    const added = this.usable('microphone').filter(
      ({ label }) =>
        before.length > 0 && !before.some(each => each.label === label),
    );
    for (const { deviceId, groupId } of added) {
      // A webcam brings a microphone too, but nothing to listen with.
      const speaker = this.usable('speaker').find(
        each => each.groupId === groupId,
      );
      if (speaker) {
        this.headset = { microphone: deviceId, speaker: speaker.deviceId };
      }
    }
  }

  /** Null is the system's default. */
  choose(kind: DeviceKind, id: string | null): void {
    this.headset[kind] = undefined;
    this.choices[kind] = this.options(kind).find(each => each.id === id);
    try {
      localStorage.setItem(CHOICES_KEY, JSON.stringify(this.choices));
    } catch {
      // Where storage is blocked, the choice lasts as long as the page.
    }
  }

  /** Null is the system's default. */
  wanted(kind: DeviceKind): string | null {
    const options = this.options(kind);
    const choice = this.choices[kind];
    const found =
      options.find(({ id }) => id === this.headset[kind]) ??
      options.find(({ id }) => id === choice?.id) ??
      // Safari gives a device a new id on each visit.
      options.find(({ label }) => label === choice?.label);
    return found?.id ?? null;
  }

  /** The piece of hardware that is the system's default, which comes first. */
  defaultGroup(kind: DeviceKind): string | undefined {
    return this.listed(kind)[0]?.groupId;
  }

  hasGroup(groupId: string | undefined): boolean {
    return this.all?.some(each => each.groupId === groupId) ?? false;
  }

  options(kind: DeviceKind): DeviceOption[] {
    return this.usable(kind).map(({ deviceId, label }) => ({
      id: deviceId,
      label,
    }));
  }

  menu(kind: DeviceKind, current: string | null): DeviceMenu {
    const missing = this.all !== null && this.listed(kind).length === 0;
    return { options: this.options(kind), current, missing };
  }

  private listed(kind: DeviceKind): MediaDeviceInfo[] {
    return this.all?.filter(each => each.kind === BROWSER_KINDS[kind]) ?? [];
  }

  private usable(kind: DeviceKind): MediaDeviceInfo[] {
    const allowed =
      kind !== 'speaker' || 'setSinkId' in HTMLMediaElement.prototype;
    return this.listed(kind).filter(
      ({ deviceId }) => allowed && !NOT_IDS.includes(deviceId),
    );
  }
}
