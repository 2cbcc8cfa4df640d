import { REFRESH_SCRIPT } from "./refresh-script";
import { STYLES } from "./styles";

/** Handlebars source. Every value is written with double braces, which escape HTML. */
export const TEMPLATE = `<!doctype html>
{{#*inline "icon"}}<svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{path}}" /></svg>{{/inline}}
<html lang="{{locale}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta property="og:title" content="{{texts.linkPreview}}" />
    <title>{{title}} · Pisca</title>
    <link rel="icon" href="data:," />
    {{#if isLive}}<noscript><meta http-equiv="refresh" content="30" /></noscript>{{/if}}
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <span class="logo">{{> icon path=icons.logo}}</span>
      Pisca
      <a href="?lang={{otherLanguage.locale}}" lang="{{otherLanguage.locale}}">{{otherLanguage.name}}</a>
    </header>
    <p class="connection-notice" role="alert" hidden>{{texts.connectionLost}}</p>

    <main id="job" {{#if isLive}}data-live{{/if}}>
      <section class="summary">
        <span class="tile tone-{{tone}}">{{> icon path=iconPath}}</span>
        {{#if serviceName}}<span class="pill tone-neutral">{{serviceName}}</span>{{/if}}
        <h1>{{title}}</h1>
        <p>{{description}}</p>
      </section>

      {{#if steps}}
        <ol class="timeline">
          {{#each steps}}
            <li {{#if isReached}}class="reached"{{/if}} {{#if isCurrent}}aria-current="step"{{/if}}>
              {{#if isDone}}
                <span class="step tone-primary">{{> icon path=@root.icons.check}}</span>
              {{else}}
                <span class="step tone-neutral" aria-hidden="true">{{number}}</span>
              {{/if}}
              {{label}}
            </li>
          {{/each}}
        </ol>
      {{/if}}

      {{#if company}}
        <section class="card company">
          <div>
            <p class="caption">{{texts.company}}</p>
            <h2>{{company.legalName}}</h2>
          </div>
          <p class="plate {{#if company.isMercosulPlate}}mercosul{{/if}}" role="img" aria-label="{{texts.plate}} {{company.plate}}">
            {{#if company.isMercosulPlate}}<small>BRASIL</small>{{/if}}
            <span>{{company.plate}}</span>
          </p>
        </section>
      {{/if}}

      {{#if position}}
        <p class="caption position-age {{#if position.isStale}}stale{{/if}}">{{texts.positionUpdated}} {{position.age}}</p>
        <a id="map-link" class="button" href="{{position.mapUrl}}" target="_blank" rel="noreferrer">
          {{> icon path=icons.marker}}{{texts.openMap}}
        </a>
      {{/if}}
    </main>

    <footer class="caption">{{texts.emergency}} <a href="tel:190">{{texts.callPolice}}</a></footer>
    <script>${REFRESH_SCRIPT}</script>
  </body>
</html>
`;
