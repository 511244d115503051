{% extends "backoffice/page.html" %}

{% block page %}
  {% for pay_run in open_pay_runs %}
    <p class="rk-notice rk-info rk-narrow">
      {{ pay_run }} ({{ pay_run.file_name }}) is not published yet.
      <a class="rk-link" href="{% url 'pay-run-review' pay_run.id %}">Continue</a>
    </p>
  {% endfor %}
  <form method="post" enctype="multipart/form-data" class="rk-card rk-stack rk-narrow" data-busy="Reading the file…" novalidate>
    {% csrf_token %}
    <p>Upload the month's export from your payroll package. You check the totals before anything reaches staff. An upload that you do not publish is deleted after a day.</p>
    <div>
      {% include "backoffice/form_fields.html" %}
      <button type="submit" class="rk-button rk-button-primary">Continue</button>
    </div>
  </form>
{% endblock %}
