export const AttentionCard = () => null;
