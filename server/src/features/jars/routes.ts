import { fromUseCase, guarded } from '../../guards';
import { listJars } from './jar-rows';
import { moveIntoJar, moveOutOfJar } from './move-money';
import { createJar, deleteJar, editJar } from './save-jar';

export const jarRoutes = {
  list: guarded.jars.list.handler(fromUseCase(listJars)),
  create: guarded.jars.create.handler(fromUseCase(createJar)),
  edit: guarded.jars.edit.handler(fromUseCase(editJar)),
  deposit: guarded.jars.deposit.handler(fromUseCase(moveIntoJar)),
  withdraw: guarded.jars.withdraw.handler(fromUseCase(moveOutOfJar)),
  remove: guarded.jars.remove.handler(fromUseCase(deleteJar)),
};
