import type { timeOff as english } from '../en/timeOff';

export const timeOff: typeof english = {
  types: { vacation: 'Vacaciones', sick: 'Enfermedad', unpaid: 'Sin sueldo', other: 'Otro' },
  titles: { vacation: 'Vacaciones', sick: 'Enfermedad', unpaid: 'Permiso sin sueldo', other: 'Ausencia' },
  dayCount: { one: '1\u00a0día', other: '%{count}\u00a0días' },
  form: {
    title: 'Solicitar una ausencia',
    type: 'Tipo',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    note: 'Nota para tu encargado',
    shifts: { one: 'Tienes 1 turno en esas fechas.', other: 'Tienes %{count} turnos en esas fechas.' },
    noShifts: 'No tienes turnos en esas fechas.',
    privacy:
      'Una ausencia aprobada quita los turnos que empiezan esos días, así que Arrivo no consulta tu ubicación para ellos.',
  },
  impact: {
    shifts: { one: 'Quita 1 turno · %{duration}', other: 'Quita %{count} turnos · %{duration}' },
    noShifts: 'Sin turnos en estos días',
    nobodyElse: 'Nadie más está ausente',
    alsoOff: 'También ausentes',
    otherApproved: '%{name} · %{dates}',
    otherPending: '%{name} · %{dates} · pendiente',
    more: 'y %{count} más',
  },
  change: {
    action: 'Acortar o cancelar',
    title: 'Ausencia de %{name}',
    shorten: 'Acortar',
    cancel: 'Cancelarla toda',
    saveDates: 'Guardar fechas',
    confirmCancel: 'Cancelar ausencia',
    cancelWarning: '%{name} volverá al horario: %{dates}. No se puede deshacer.',
    shortened: 'Ausencia actualizada',
    cancelled: 'Ausencia cancelada',
  },
  errors: {
    dateRequired: 'Elige un día.',
    endBeforeStart: 'El último día no puede ser anterior al primero.',
    tooLong: 'Pide como máximo %{count} días a la vez.',
    overlap: 'Ya pediste algunos de estos días.',
    outsideApproved: 'Elige un día dentro de %{dates}.',
    ownTimeOff: 'Otro encargado debe cambiar tu propia ausencia.',
    notApproved: 'Esta ausencia ya se retiró o se canceló.',
  },
};
