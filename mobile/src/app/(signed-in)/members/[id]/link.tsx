import { onDemand } from '../../../../on-demand';

export default onDemand('LinkScreen');
