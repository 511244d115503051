{# unfold's unlabelled round button, with a label, and only on the list. #}
{% load admin_urls %}
{% if cl.model_admin.show_add_link %}
  {% url cl.opts|admin_urlname:"add" as add_url %}
  <a href="{% add_preserved_filters add_url is_popup to_field %}" class="rk-button rk-button-primary">
    <span class="material-symbols-outlined" aria-hidden="true">add</span>Add {{ cl.opts.verbose_name }}
  </a>
{% endif %}
