import { mergeNote } from './note';

describe('mergeNote', () => {
  it('adds a line that was appended to the stored note', () => {
    expect(mergeNote('Heavy rain', 'Rain', 'Rain\nDismissed')).toBe('Heavy rain\nDismissed');
  });

  it('does not repeat text that the edit already has', () => {
    expect(mergeNote('Heavy rain', '', 'Heavy rain')).toBe('Heavy rain');
  });

  it('keeps the edit when the stored note was rewritten', () => {
    expect(mergeNote('Heavy rain', 'Rain', 'Snow')).toBe('Heavy rain');
  });
});
