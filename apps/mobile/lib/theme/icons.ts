import type { Icon } from 'phosphor-react-native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { BabyIcon } from 'phosphor-react-native/src/icons/Baby';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BasketIcon } from 'phosphor-react-native/src/icons/Basket';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CallBellIcon } from 'phosphor-react-native/src/icons/CallBell';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { ElevatorIcon } from 'phosphor-react-native/src/icons/Elevator';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TShirtIcon } from 'phosphor-react-native/src/icons/TShirt';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { WineIcon } from 'phosphor-react-native/src/icons/Wine';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const icons = {
  alert: WarningCircleIcon,
  archive: ArchiveIcon,
  baby: BabyIcon,
  back: ArrowLeftIcon,
  barbell: BarbellIcon,
  basket: BasketIcon,
  bell: CallBellIcon,
  bicycle: BicycleIcon,
  broom: BroomIcon,
  building: BuildingsIcon,
  calendar: CalendarBlankIcon,
  camera: CameraIcon,
  car: CarIcon,
  chat: ChatCircleIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  confetti: ConfettiIcon,
  copy: CopyIcon,
  down: CaretDownIcon,
  edit: PencilSimpleIcon,
  eye: EyeIcon,
  'eye-off': EyeSlashIcon,
  grid: SquaresFourIcon,
  'hand-heart': HandHeartIcon,
  heart: HeartbeatIcon,
  home: HouseIcon,
  image: ImageIcon,
  inbox: TrayIcon,
  info: InfoIcon,
  key: KeyIcon,
  left: CaretLeftIcon,
  lift: ElevatorIcon,
  list: ListChecksIcon,
  megaphone: MegaphoneIcon,
  more: DotsThreeVerticalIcon,
  offline: WifiSlashIcon,
  package: PackageIcon,
  paw: PawPrintIcon,
  people: UsersThreeIcon,
  person: UserIcon,
  phone: PhoneIcon,
  pin: PushPinIcon,
  place: MapPinIcon,
  plant: PlantIcon,
  plus: PlusIcon,
  repeat: ArrowClockwiseIcon,
  right: CaretRightIcon,
  search: MagnifyingGlassIcon,
  send: PaperPlaneRightIcon,
  settings: GearSixIcon,
  shirt: TShirtIcon,
  'sign-out': SignOutIcon,
  trash: TrashIcon,
  up: CaretUpIcon,
  wine: WineIcon,
  wrench: WrenchIcon,
} satisfies Record<string, Icon>;

export type IconName = keyof typeof icons;
