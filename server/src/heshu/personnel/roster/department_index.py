"""Matching of the department paths in a file to the department tree."""

from collections import defaultdict
from collections.abc import Iterable

from heshu.personnel.roster.cells import DepartmentPath, get_name_key, parse_department_path


class DepartmentIndex:
    def __init__(self, existing_paths: Iterable[DepartmentPath]) -> None:
        self._paths_by_key: dict[tuple[str, ...], DepartmentPath] = {}
        self._paths_by_name_key: defaultdict[str, list[DepartmentPath]] = defaultdict(list)
        for path in existing_paths:
            self._paths_by_key.setdefault(_get_path_key(path), path)
            self._paths_by_name_key[get_name_key(path[-1])].append(path)

    def find_full_paths(self, written_path: DepartmentPath, *, current_path: DepartmentPath) -> list[DepartmentPath]:
        """Return every path from the top level that `written_path` can mean. The departments need not exist.

        Offices write `预算股` for `县财政局/预算股`, so a path can start at a sub-department. Where several have that
        name, the person's `current_path` decides.
        """
        key = _get_path_key(written_path)
        if key == _get_path_key(current_path):
            return [current_path]
        if not key:
            return [()]
        for length in range(len(key), 0, -1):
            if known_prefix := self._paths_by_key.get(key[:length]):
                return [known_prefix + written_path[length:]]
        full_paths = [path + written_path[1:] for path in self._paths_by_name_key[key[0]]]
        if current_path in full_paths:
            return [current_path]
        return full_paths or [written_path]


def _get_path_key(path: DepartmentPath) -> tuple[str, ...]:
    # A stored name can contain a separator, so it is split as it would be in a file.
    return tuple(map(get_name_key, parse_department_path(path)))
