import { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from './Drawing';
import {
  ArticlesScene,
  JourneyScene,
  ProfileScene,
  RoutineScene,
  ScanScene,
  SignInScene,
} from './illustrations/careScenes';
import {
  AddressScene,
  CartScene,
  CompareScene,
  OrdersScene,
  SearchScene,
  ShelfScene,
} from './illustrations/shopScenes';
import {
  CameraScene,
  ErrorScene,
  FeedbackScene,
  OfflineScene,
} from './illustrations/statusScenes';
import {
  DensityScene,
  ElasticityScene,
  PorosityScene,
} from './illustrations/testScenes';

const SCENES = {
  address: AddressScene,
  articles: ArticlesScene,
  camera: CameraScene,
  cart: CartScene,
  compare: CompareScene,
  error: ErrorScene,
  feedback: FeedbackScene,
  journey: JourneyScene,
  offline: OfflineScene,
  orders: OrdersScene,
  profile: ProfileScene,
  routine: RoutineScene,
  scan: ScanScene,
  search: SearchScene,
  shelf: ShelfScene,
  signIn: SignInScene,
};

const TEST_SCENES = {
  porosity: {
    Scene: PorosityScene,
    labels: {
      low: 'A strand floating on top of a glass of water',
      medium: 'A strand suspended halfway down a glass of water',
      high: 'A strand sunk to the bottom of a glass of water',
    },
  },
  elasticity: {
    Scene: ElasticityScene,
    labels: {
      low: 'A stretched strand that has snapped',
      medium: 'A stretched strand that stays slack',
      high: 'A stretched strand that springs back',
    },
  },
  density: {
    Scene: DensityScene,
    labels: {
      low: 'A wide parting that shows the scalp clearly',
      medium: 'A parting that shows some scalp',
      high: 'A narrow parting that shows hardly any scalp',
    },
  },
};

function SceneDrawing({ Scene, size, label, level }) {
  const { artColors } = useTheme();

  return (
    <Drawing label={label} width={size} height={size} viewBox='0 0 200 200'>
      <Circle cx={100} cy={100} r={87} fill={artColors.blush} />
      <Scene colors={artColors} level={level} />
    </Drawing>
  );
}

/** A decorative picture for empty states and prompts. */
export function Illustration({ name, size = 200 }) {
  return <SceneDrawing Scene={SCENES[name]} size={size} />;
}

export function TestIllustration({ testType, level = 'medium', height = 200 }) {
  const { Scene, labels } = TEST_SCENES[testType];

  return (
    <SceneDrawing
      Scene={Scene}
      size={height}
      label={labels[level]}
      level={level}
    />
  );
}
