// One import an icon: the package root would add every icon to the bundle.
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Maximize from 'lucide-react-native/icons/maximize';
import Menu from 'lucide-react-native/icons/menu';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme, type ColorRole } from '@/theme';

const ICONS = {
  audioLines: AudioLines,
  badgePercent: BadgePercent,
  calculator: Calculator,
  calendarDays: CalendarDays,
  cameraOff: CameraOff,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  coins: Coins,
  delete: Delete,
  download: Download,
  fileText: FileText,
  flashlight: Flashlight,
  gift: Gift,
  globe: Globe,
  info: Info,
  maximize: Maximize,
  menu: Menu,
  mic: Mic,
  micOff: MicOff,
  minus: Minus,
  palette: Palette,
  pencil: Pencil,
  percent: Percent,
  plus: Plus,
  receiptJapaneseYen: ReceiptJapaneseYen,
  rotateCw: RotateCw,
  scanText: ScanText,
  settings: Settings,
  shieldCheck: ShieldCheck,
  shoppingBasket: ShoppingBasket,
  smartphone: Smartphone,
  ticket: Ticket,
  trash: Trash2,
  triangleAlert: TriangleAlert,
  undo: Undo2,
  wallet: Wallet,
  wifiOff: WifiOff,
  x: X,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  const Glyph = ICONS[name];
  return <Glyph size={size} color={colors[color]} style={styles.glyph} aria-hidden />;
});

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
