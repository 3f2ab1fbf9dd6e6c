import type { sites as english } from '../en/sites';

export const sites: typeof english = {
  archived: 'Archivado',
  radius: 'Radio de %{radiusM} m',
  mapLabel: { one: 'Mapa del sitio', other: 'Mapa de %{count} sitios' },
  list: {
    search: 'Buscar sitios',
    import: 'Importar sitios desde un archivo',
    nobody: 'Nadie aún',
    memberCount: { one: '1 persona', other: '%{count} personas' },
  },
  empty: {
    none: { title: 'Aún no hay sitios', message: 'Agrega un lugar de trabajo y la entrada se marcará al llegar.' },
    search: { title: 'No encontramos ese sitio', message: 'Prueba con parte del nombre o la dirección.' },
  },
  notFound: { title: 'Este sitio no existe', message: 'Vuelve y elige uno de la lista.' },
  picker: { empty: 'Aún no hay sitios. Agrega uno en Equipo, Sitios.' },
  detail: { title: 'Sitio', archivedNotice: 'Este sitio está archivado, así que nadie marca aquí.' },
  form: { addTitle: 'Agregar un sitio', editTitle: 'Editar sitio', submit: 'Guardar sitio', saved: 'Sitio guardado' },
  archive: {
    button: 'Archivar sitio',
    title: '¿Archivar %{name}?',
    message:
      'Nadie volverá a marcar aquí. Las horas anteriores se conservan y puedes restaurar el sitio con su gente cuando quieras.',
    confirm: 'Archivar',
    done: 'Sitio archivado',
  },
  restore: { button: 'Restaurar sitio', done: 'Sitio restaurado' },
  members: {
    title: 'Trabajan aquí · %{total}',
    empty: { title: 'Aún nadie trabaja aquí', message: 'Agrega personas para que marquen en este sitio.' },
    assign: {
      title: 'Agregar personas',
      submit: { one: 'Agregar a 1 persona', other: 'Agregar a %{count} personas' },
      done: { one: '1 persona agregada', other: '%{count} personas agregadas' },
    },
    unassign: {
      button: 'Quitar a %{name} de este sitio',
      title: '¿Quitar a %{name} de %{site}?',
      message: 'Ya no tendrá entrada automática aquí. Sus horas se conservan.',
      confirm: 'Quitar del sitio',
      done: '%{name} ya no trabaja en %{site}',
    },
  },
};
