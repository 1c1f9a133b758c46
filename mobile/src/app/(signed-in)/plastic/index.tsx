export { PlasticScreen as default } from '../../../features/cards/plastic-screen';
