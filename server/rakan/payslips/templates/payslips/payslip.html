{% extends "backoffice/page.html" %}

{% block page %}
  <div class="rk-card rk-stack rk-narrow">
    <p><span class="rk-chip rk-{{ tone }}">{{ payslip.get_status_display }}</span></p>
    <dl class="rk-facts">
      <dt>Employee</dt><dd>{{ payslip.employee.name }} ({{ payslip.employee.employee_number }})</dd>
      <dt>Month</dt><dd>{{ payslip.period|date:"F Y" }}{% if payslip.title %}, {{ payslip.title }}{% endif %}</dd>
      {% if payslip.published_at %}<dt>Published</dt><dd>{{ payslip.published_at }}{% if payslip.published_by %} by {{ payslip.published_by }}{% endif %}</dd>{% endif %}
      {% if payslip.withdrawn_at %}<dt>Withdrawn</dt><dd>{{ payslip.withdrawn_at }} by {{ payslip.withdrawn_by }}</dd>{% endif %}
      {% if preview and payslip.pdf %}<dt>PDF</dt><dd><a class="rk-link" target="_blank" href="{% url 'admin:payslips_payslip_show_pdf' payslip.id %}">{{ payslip.pdf.name }}</a></dd>{% endif %}
    </dl>

    {% if preview %}
      {% include "payslips/line_tables.html" with line_groups=preview.line_groups %}
      <p><span class="rk-muted">Net pay</span> <span class="rk-figure">{{ preview.net }}</span></p>
      {% if preview.is_replacement %}<p class="rk-notice rk-warning">Publishing this withdraws the payslip that is already published for this month.</p>{% endif %}
    {% else %}
      <p class="rk-notice rk-info">{% if payslip.withdrawn_at %}The amounts and the PDF have been erased.{% else %}Only {{ payslip.employee.name }} can read this payslip.{% endif %}</p>
    {% endif %}

    <form method="post" action="{% url 'admin:payslips_payslip_changelist' %}" class="rk-row">
      {% csrf_token %}
      <input type="hidden" name="_selected_action" value="{{ payslip.id }}">
      {% if preview %}<button name="action" value="publish_selected" class="rk-button rk-button-primary">Publish</button>{% endif %}
      <a class="rk-button" href="{% url 'admin:payslips_payslip_edit_payslip' payslip.id %}">{{ preview|yesno:"Edit,Enter a replacement" }}</a>
      {% if preview %}
        <button name="action" value="delete_selected_drafts" class="rk-button">Delete</button>
      {% elif not payslip.withdrawn_at %}
        <button name="action" value="withdraw_selected" class="rk-button">Withdraw</button>
      {% endif %}
    </form>
  </div>
{% endblock %}
