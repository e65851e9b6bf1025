import { DatePicker } from './DatePicker';
import { Viewfinder } from './Viewfinder';

export { capturePorts } from './inlets';

export const captureViews = { DatePicker, Viewfinder };
