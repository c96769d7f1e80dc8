import { deleteEmployee, selectEmployees, upsertEmployee } from '@/db/employees';
import { AppError } from '@/domain/errors';
import { isEmployedIn } from '@/domain/payroll/employment';
import type { Employee, EmployeeDetails } from '@/domain/payroll/types';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { preserveTerms } from './preserveTerms';

export function listEmployees({ database }: CoreDependencies, profileId: string): Employee[] {
  return selectEmployees(database, profileId);
}

function isEmployedOnHireDate(employee: Employee, { hireDate }: Employee): boolean {
  return isEmployedIn(employee, { startDate: hireDate, endDate: hireDate });
}

function isDuplicate(left: Employee, right: Employee): boolean {
  if (left.id === right.id || left.taxId !== right.taxId) return false;
  return isEmployedOnHireDate(left, right) || isEmployedOnHireDate(right, left);
}

/** Adds an employee, or changes the one with `employeeId`. */
export function saveEmployee(
  dependencies: AppDependencies,
  profileId: string,
  details: EmployeeDetails,
  employeeId = dependencies.random.createId(),
): Employee {
  const employee = { ...details, id: employeeId };
  writeProfileData(dependencies, profileId, (database) => {
    if (selectEmployees(database, profileId).some((other) => isDuplicate(employee, other))) {
      throw new AppError('reports.errors.duplicateEmployee', 'saveEmployee: taxId is already employed on these dates');
    }
    preserveTerms(dependencies, profileId, employee);
    upsertEmployee(database, profileId, employee);
  });
  return employee;
}

/** Also removes the employee's wages. */
export function removeEmployee(dependencies: AppDependencies, profileId: string, employeeId: string): void {
  writeProfileData(dependencies, profileId, (database) => deleteEmployee(database, profileId, employeeId));
}
