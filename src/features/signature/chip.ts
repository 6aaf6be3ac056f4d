import SignatureIcon from 'lucide-react-native/icons/signature';

import type { Chip } from '../../components/IconChip';

export const SIGN_CHIP: Chip = { icon: SignatureIcon, color: 'blue' };
