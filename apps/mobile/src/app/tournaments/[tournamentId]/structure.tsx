export { StructureScreen as default } from '../../../features/tournaments';
