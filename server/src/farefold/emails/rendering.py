from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from farefold.emails import labels

_environment = Environment(
    loader=PackageLoader("farefold.emails"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals["labels"] = labels


def render_template(template_name: str, **context: object) -> str:
    return _environment.get_template(template_name).render(context)
