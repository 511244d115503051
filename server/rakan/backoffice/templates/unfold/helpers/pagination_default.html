{# unfold's page numbers, with a grouped count and no hyphen before it. #}
{% load humanize unfold_list %}
{% if pagination_required %}
  {% for page_number in page_range %}<div class="pr-4">{% paginator_number cl page_number %}</div>{% endfor %}
{% endif %}
<div class="py-4 rk-muted">
  {{ cl.result_count|intcomma }}
  {% if cl.result_count == 1 %}{{ cl.opts.verbose_name }}{% else %}{{ cl.opts.verbose_name_plural }}{% endif %}
</div>
