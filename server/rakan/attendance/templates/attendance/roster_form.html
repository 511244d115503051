{% extends "attendance/page.html" %}

{% block page %}
  <form method="post" class="rk-card rk-stack rk-narrow" data-busy="Checking for conflicts…" novalidate>
    {% csrf_token %}
    <dl class="rk-facts"><dt>People</dt><dd>{{ employee_names }}</dd></dl>
    <div>{% block fields %}{% include "backoffice/form_fields.html" %}{% endblock %}</div>
    <div class="rk-row">
      <button type="submit" class="rk-button rk-button-primary">Preview</button>
      <a href="{{ return_url }}" class="rk-button">Go back</a>
    </div>
  </form>
{% endblock %}
