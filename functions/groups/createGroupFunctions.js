import { createCallable } from '../callables/createCallable.js';
import {
  createGroupSchema,
  leaveGroupSchema,
  memberReferenceSchema,
  renameGroupSchema,
} from '../shared/schemas/groups.js';
import { createGroup, renameGroup } from './groups.js';
import { addMember, leaveGroup, removeMember } from './members.js';

export const createGroupFunctions = ({ clock }) => ({
  createGroup: createCallable({
    name: 'createGroup',
    clock,
    schema: createGroupSchema,
    write: context => createGroup({ clock }, context),
  }),
  renameGroup: createCallable({
    name: 'renameGroup',
    clock,
    schema: renameGroupSchema,
    write: renameGroup,
  }),
  addMember: createCallable({
    name: 'addMember',
    clock,
    schema: memberReferenceSchema,
    write: context => addMember({ clock }, context),
  }),
  removeMember: createCallable({
    name: 'removeMember',
    clock,
    schema: memberReferenceSchema,
    write: context => removeMember({ clock }, context),
  }),
  leaveGroup: createCallable({
    name: 'leaveGroup',
    clock,
    schema: leaveGroupSchema,
    write: context => leaveGroup({ clock }, context),
  }),
});
