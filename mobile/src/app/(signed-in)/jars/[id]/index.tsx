export { JarScreen as default } from '../../../../features/jars/jar-screen';
