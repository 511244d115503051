{% extends "attendance/page.html" %}

{% block page %}
  <nav class="rk-row" aria-label="Month">
    <form method="get" class="rk-row">
      <button name="month" value="{{ previous_month }}" class="rk-button attendance-step" aria-label="Previous month"><span class="material-symbols-outlined" aria-hidden="true">chevron_left</span></button>
      <h2 class="rk-heading attendance-period">{{ month|date:"F Y" }}</h2>
      <button name="month" value="{{ next_month }}" class="rk-button attendance-step" aria-label="Next month"><span class="material-symbols-outlined" aria-hidden="true">chevron_right</span></button>
    </form>
  </nav>

  <div hx-get="{% url 'timesheet-open-items' %}?month={{ month|date:'Y-m' }}" hx-trigger="load" hx-swap="outerHTML"
       hx-on::after-request="this.textContent = 'The check failed. Reload the page before you download this month.'"
       class="rk-notice rk-info" role="status">
    Checking what can still change this month…
  </div>

  <div class="rk-grid rk-grid-wide">
    {% include "attendance/timesheet_download.html" with layout="employees" icon="groups" heading="Per employee" description="The month's totals, with leave by type." %}
    {% include "attendance/timesheet_download.html" with layout="days" icon="calendar_view_day" heading="Per day" description="Each day's first in, last out and minutes." %}
  </div>

  {% if rows %}
    {# A page link replaces only this element, so that the month is not checked again. #}
    <div id="totals" class="rk-stack" hx-boost="true" hx-select="#totals" hx-target="this" hx-swap="outerHTML" hx-push-url="false">
      <div class="rk-table-frame">
        <table class="rk-table">
          <thead>
            <tr>
              <th>Employee</th>
              <th class="rk-number">Scheduled</th><th class="rk-number">Worked</th><th class="rk-number">Late</th><th class="rk-number">Left early</th>
              <th class="rk-number">Rest days</th><th class="rk-number">Holidays</th><th class="rk-number">Days absent</th><th class="rk-number">Leave days</th>
            </tr>
          </thead>
          <tbody>
            {% for employee, cells in rows %}
              <tr>
                <th scope="row" class="rk-label-cell">{{ employee.name }} <span class="rk-muted attendance-number">{{ employee.employee_number }}</span></th>
                {% for cell in cells %}<td class="rk-number">{{ cell|default:"–" }}</td>{% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {% include "attendance/pagination.html" %}
    </div>
  {% endif %}
{% endblock %}
