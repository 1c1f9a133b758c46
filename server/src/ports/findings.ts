/** What a read-only call to a partner shows about one of our assumptions. */
export interface Finding {
  point: string;
  outcome: 'confirmed' | 'problem' | 'unsettled';
  detail: string;
}
