<section class="rk-card rk-row rk-spread">
  <div class="rk-item">
    <span class="material-symbols-outlined rk-icon rk-accent" aria-hidden="true">{{ icon }}</span>
    <div><h2 class="rk-heading">{{ heading }}</h2><p>{{ description }}</p></div>
  </div>
  <div class="rk-row">
    {% url "timesheet-download" as download_url %}
    <a href="{{ download_url }}?month={{ month|date:'Y-m' }}&amp;layout={{ layout }}&amp;format=xlsx" class="rk-button rk-button-primary" aria-label="{{ heading }}, Excel" data-download>Excel</a>
    <a href="{{ download_url }}?month={{ month|date:'Y-m' }}&amp;layout={{ layout }}&amp;format=csv" class="rk-button" aria-label="{{ heading }}, CSV" data-download>CSV</a>
  </div>
</section>
