import {
  ColumnNode,
  InsertQueryNode,
  PrimitiveValueListNode,
  TableNode,
  UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  type KyselyPlugin,
  type OperationNode,
} from 'kysely';
import type { Cipher } from './cipher';
import type { DB } from './tables';

/**
 * The columns of type `encrypted`. Queries read and write their plain values, but cannot compare or
 * change them in SQL. PostgreSQL refuses a value that has not been encrypted.
 */
export const encryptedColumns = {
  bankDebits: ['authorizationText'],
  cards: ['shipTo'],
  deletionRequests: ['retainedIdentity'],
  linkedBanks: ['destination'],
  partnerEvents: ['body', 'event'],
  planAuthorizations: ['text'],
  quotes: ['recipientVersion'],
  receivingDetails: ['accountNumber', 'clabe', 'iban', 'walletAddress'],
  recipients: ['destination', 'lastCheck'],
  transfers: ['recipient'],
  users: ['address', 'dob', 'documentNumberHash', 'phone', 'pinHash', 'previousPinHash'],
  // Last, so that a server without the fallback secrets cannot start until a rotation is complete.
  hashKey: ['key'],
} satisfies { [Table in keyof DB]?: (keyof DB[Table])[] };

const byTable: Partial<Record<string, string[]>> = encryptedColumns;
const columnsOf = (table?: OperationNode) =>
  table && TableNode.is(table) ? byTable[table.table.identifier.name] : undefined;

/** Encrypts the values that an insert or an update gives to these columns. */
export function encryptWrites(cipher: Cipher): KyselyPlugin {
  const encrypted = (node: OperationNode) =>
    ValueNode.is(node) && node.value !== null ? ValueNode.create(cipher.encrypt(node.value)) : node;

  function inInsert(insert: InsertQueryNode): InsertQueryNode {
    const { into, columns = [], values } = insert;
    const names = columnsOf(into);
    if (!names || !values || !ValuesNode.is(values)) return insert;

    const isWanted = columns.map(({ column }) => names.includes(column.name));
    const rows = values.values.map((row) => {
      const cells = PrimitiveValueListNode.is(row)
        ? row.values.map((value) => ValueNode.create(value))
        : row.values;
      return ValueListNode.create(
        cells.map((cell, index) => (isWanted[index] ? encrypted(cell) : cell)),
      );
    });
    return { ...insert, values: ValuesNode.create(rows) };
  }

  function inUpdate(update: UpdateQueryNode): UpdateQueryNode {
    const names = columnsOf(update.table);
    if (!names) return update;
    const updates = update.updates?.map((set) =>
      ColumnNode.is(set.column) && names.includes(set.column.column.name)
        ? { ...set, value: encrypted(set.value) }
        : set,
    );
    return { ...update, updates };
  }

  return {
    transformQuery({ node }) {
      if (InsertQueryNode.is(node)) return inInsert(node);
      return UpdateQueryNode.is(node) ? inUpdate(node) : node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
