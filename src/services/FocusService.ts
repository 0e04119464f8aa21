import type { HostInstance } from 'react-native';

export interface FocusService {
  /** Moves the focus of VoiceOver or TalkBack to `view`. An unmounted `view` is ignored. */
  moveFocus(view: HostInstance): void;
}
