export const ChecklistTab = () => null;
