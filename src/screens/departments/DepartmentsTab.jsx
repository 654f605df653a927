export const DepartmentsTab = () => null;
