export const FREE_COLOUR_PAIR_IDS = ['navy', 'pine', 'rust', 'violet'] as const;
