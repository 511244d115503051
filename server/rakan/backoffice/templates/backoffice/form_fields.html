{% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors error=None message=None %}
{% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
