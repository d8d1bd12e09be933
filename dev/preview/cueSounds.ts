import type {PhoneStore} from '../phone/phoneState';

export function playCueSounds(_store: PhoneStore): void {}
