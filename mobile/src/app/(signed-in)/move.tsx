export { OwnDestinationScreen as default } from '../../features/transfers/own-destination-screen';
