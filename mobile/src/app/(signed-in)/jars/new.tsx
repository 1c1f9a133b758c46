export { NewJarScreen as default } from '../../../features/jars/edit-jar-screen';
