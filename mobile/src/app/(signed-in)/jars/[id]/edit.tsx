export { EditJarScreen as default } from '../../../../features/jars/edit-jar-screen';
