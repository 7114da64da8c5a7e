import { defaultPackDir } from './papers/pack';
import { exportWeb } from './web/export';

exportWeb('dist', defaultPackDir());
