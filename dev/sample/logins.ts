export const LOGINS = {
  manager: "manager@example.com",
  employee: "employee@example.com",
  operator: "operator@example.com",
};
