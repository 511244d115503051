{# unfold's label column, with the dash that other empty cells show. #}
{% if label %}{% include "unfold/helpers/label.html" with type=label_type text=label %}{% else %}–{% endif %}
