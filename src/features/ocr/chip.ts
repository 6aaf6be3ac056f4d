import ScanText from 'lucide-react-native/icons/scan-text';

import type { Chip } from '../../components/IconChip';

export const OCR_CHIP: Chip = { icon: ScanText, color: 'violet' };
