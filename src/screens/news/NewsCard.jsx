export const NewsCard = () => null;
