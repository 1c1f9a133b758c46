export { OrderPlasticScreen as default } from '../../../features/cards/order-plastic-screen';
