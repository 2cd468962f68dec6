export const SPACING = { screen: 20, card: 16, gap: 12, smallGap: 8 } as const;

export const RADIUS = { card: 22, control: 16, icon: 12, sheet: 24, pill: 999 } as const;

export const SIZE = { touchTarget: 44, input: 52, button: 56, tabBar: 62 } as const;

/** The space that a tab screen leaves below its content for the floating tab bar. */
export const TAB_BAR_CLEARANCE = SIZE.tabBar + 32;
