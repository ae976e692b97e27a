import Archive from 'lucide-react-native/icons/archive';
import Asterisk from 'lucide-react-native/icons/asterisk';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import Flame from 'lucide-react-native/icons/flame';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Split from 'lucide-react-native/icons/split';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZapOff from 'lucide-react-native/icons/zap-off';

/** Icons by meaning, so that one meaning has one icon everywhere. */
export const ICONS = {
  add: Plus,
  alert: TriangleAlert,
  app: Smartphone,
  back: ChevronLeft,
  breach: ShieldAlert,
  check: Check,
  clipboardClear: ClipboardX,
  close: X,
  combine: Merge,
  conflict: GitCompareArrows,
  copy: Copy,
  delete: Trash,
  digits: Hash,
  done: CircleCheck,
  edit: Pencil,
  everyday: ShoppingBag,
  file: FileText,
  fileError: FileX,
  forward: ChevronRight,
  generator: WandSparkles,
  healthy: ShieldCheck,
  help: CircleQuestionMark,
  hide: EyeOff,
  history: RotateCcwClock,
  idea: Lightbulb,
  import: FileUp,
  info: Info,
  keep: BookmarkCheck,
  keyAccount: Star,
  keyboard: Keyboard,
  lock: Lock,
  mail: Mail,
  noSpecial: Asterisk,
  offline: WifiOff,
  open: ExternalLink,
  options: SlidersHorizontal,
  otherOwner: Users,
  otherSignIn: LogIn,
  password: KeyRound,
  pause: Pause,
  pending: Clock,
  progress: ChartPie,
  queue: ListChecks,
  refresh: RefreshCw,
  reopen: Undo2,
  resume: Play,
  reuse: Repeat,
  reveal: Eye,
  saveFile: FileDown,
  scan: ScanSearch,
  search: Search,
  select: SquareCheckBig,
  separate: Split,
  setAside: Archive,
  settings: Settings,
  short: Ruler,
  siteGone: Unlink,
  skip: SkipForward,
  skippedRow: CircleSlash,
  streak: Flame,
  subtract: Minus,
  unlock: ScanFace,
  username: User,
  weak: ZapOff,
  website: Globe,
};

export type IconName = keyof typeof ICONS;
