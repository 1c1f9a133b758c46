// One import each, because the bundler would keep all that the package index names.
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import Bus from 'lucide-react-native/icons/bus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dices from 'lucide-react-native/icons/dices';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { useColours, type Colour } from './theme';

const icons = {
  activity: List,
  add: Plus,
  alert: CircleAlert,
  ask: HandCoins,
  back: ArrowLeft,
  bank: Landmark,
  bell: Bell,
  biometrics: ScanFace,
  call: PhoneCall,
  camera: Camera,
  card: CreditCard,
  cash: Banknote,
  chart: ChartColumn,
  eating: Utensils,
  gambling: Dices,
  health: Pill,
  school: GraduationCap,
  shopping: ShoppingBag,
  transport: Bus,
  travel: Plane,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  declined: Ban,
  delete: Trash2,
  document: FileText,
  download: Download,
  edit: Pencil,
  external: ExternalLink,
  fee: Receipt,
  freeze: Snowflake,
  help: LifeBuoy,
  hide: EyeOff,
  home: House,
  idCard: IdCard,
  info: Info,
  instant: Zap,
  invite: UserRoundPlus,
  jar: PiggyBank,
  key: KeyRound,
  language: Languages,
  library: Images,
  lock: Lock,
  mail: Mail,
  next: ChevronRight,
  offline: WifiOff,
  open: ChevronDown,
  people: UsersRound,
  person: UserRound,
  phone: Smartphone,
  plan: CalendarClock,
  purchase: ShoppingBasket,
  rate: TrendingUp,
  receive: ArrowDownToLine,
  received: ArrowDownLeft,
  replace: RefreshCw,
  reveal: Eye,
  rewards: Sprout,
  search: Search,
  send: Send,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  signOut: LogOut,
  simple: ALargeSmall,
  timer: Timer,
  undo: Undo2,
  unread: BellDot,
  wallet: Wallet,
};

const sizes = { small: 16, base: 20, medium: 24, large: 32 };

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: keyof typeof sizes;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, colour = 'text', size = 'base' }: IconProps) {
  // A value that is newer than this app has no icon in our tables.
  const Shape = icons[name] ?? icons.info;
  return (
    <View aria-hidden>
      <Shape color={useColours()[colour]} size={sizes[size]} />
    </View>
  );
}
