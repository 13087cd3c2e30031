export type DirectoryRoutes = {
  PersonDetail: { personId: string };
  DepartmentDetail: { departmentId: string };
  PersonAdmin: undefined;
  PersonCreate: undefined;
  PersonEdit: { personId: string };
  DepartmentAdmin: undefined;
  DepartmentForm: { departmentId?: string; parentId: string | null };
  DepartmentOrder: { parentId: string | null };
  PersonOrder: { departmentId: string };
  Handover: { personId: string; successorName?: string; successorPhone?: string };
};
