// One import an icon: the package's root would bundle all of them.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';

export const STOCK_ICONS = {
  add: Plus,
  addToList: ListPlus,
  alert: TriangleAlert,
  back: ChevronLeft,
  body: PersonStanding,
  calendar: Calendar,
  chart: ChartLine,
  chat: MessageCircle,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  delete: Trash,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  finish: Flag,
  forward: ChevronRight,
  grid: LayoutGrid,
  grip: GripVertical,
  history: RotateCcwClock,
  info: Info,
  lock: Lock,
  noMatch: SearchX,
  pause: Pause,
  plans: ClipboardList,
  play: Play,
  repeat: Repeat,
  save: Bookmark,
  saved: BookmarkCheck,
  search: Search,
  send: ArrowUp,
  settings: SlidersHorizontal,
  share: Share,
  skip: SkipForward,
  star: Star,
  swap: ArrowLeftRight,
  target: Target,
  timer: Timer,
  undo: Undo2,
  up: ChevronUp,
  video: Video,
} as const;

/** What the icon set lacks or draws too finely for small sizes, as paths on the same 24-point grid. */
export const DRAWN_ICONS = {
  dumbbell:
    'M9 12h6M5 7.5a2 2 0 0 1 4 0v9a2 2 0 0 1-4 0ZM15 7.5a2 2 0 0 1 4 0v9a2 2 0 0 1-4 0ZM2 10v4M22 10v4',
  stop: 'M8 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2Z',
  bench: 'M4 9h16a2 2 0 0 1 0 4H4a2 2 0 0 1 0-4ZM6.5 13v6M17.5 13v6M4 19h5M15 19h5',
  rack: 'M7 21V3h10v18M2 11h20M4 8.5v5M20 8.5v5M5 21h4M15 21h4',
  band: 'M6 15V9a3 3 0 0 1 6 0v6a3 3 0 0 0 6 0V9M6 15l-3 5h6ZM18 9l-3-5h6Z',
  mat: 'M22 18H7a5 5 0 1 1 5-5 3 3 0 0 1-5.5 1.5M7 8h8a5 5 0 0 1 4.5 7',
  stretch:
    'M13 6.5a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0M7 21l3-7 4 7M10 14c0-2 .5-3 1.5-4.5C9.5 7 10 4 13 2.5M11.5 9.5l4 3',
} as const;
