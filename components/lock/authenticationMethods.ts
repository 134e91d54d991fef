import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { AuthenticationMethod } from '@/services/authenticator';

interface MethodPresentation {
  icon: LucideIcon;
  unlockLabel: string;
  settingLabel: string;
  notice?: { title: string; message: string };
}

export const METHOD_PRESENTATIONS: Record<AuthenticationMethod, MethodPresentation> = {
  faceId: { icon: ScanFace, unlockLabel: 'Unlock with Face ID', settingLabel: 'Face ID lock' },
  touchId: {
    icon: FingerprintPattern,
    unlockLabel: 'Unlock with Touch ID',
    settingLabel: 'Touch ID lock',
  },
  fingerprint: {
    icon: FingerprintPattern,
    unlockLabel: 'Unlock with fingerprint',
    settingLabel: 'Fingerprint lock',
  },
  biometrics: {
    icon: FingerprintPattern,
    unlockLabel: 'Unlock with biometrics',
    settingLabel: 'Biometric lock',
  },
  passcode: {
    icon: KeyRound,
    unlockLabel: 'Unlock with passcode',
    settingLabel: 'Passcode lock',
    notice: { title: 'Biometric lock unavailable', message: "Use this phone's passcode instead." },
  },
  none: {
    icon: LockOpen,
    unlockLabel: 'Continue without a lock',
    settingLabel: 'App lock',
    notice: {
      title: 'The lock needs a passcode',
      message:
        "This phone has none, so anyone holding it can open Cupel. Set one in the phone's settings.",
    },
  },
};
