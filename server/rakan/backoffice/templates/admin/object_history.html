{# The history of a record that is not in the audit trail: Django's log of its form. #}
{% extends "admin/object_history.html" %}

{% block content %}
  {% if action_list %}
    {{ block.super }}
  {% else %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">history</span>
      <h2>No changes yet</h2>
      <p>Changes that HR makes to this {{ opts.verbose_name }} appear here.</p>
    </div>
  {% endif %}
{% endblock %}
