import { render, screen } from '@testing-library/react-native';
import { findService } from '../../domain/site/catalogue';
import { SiteIcon } from './SiteIcon';

const HIDDEN = { includeHiddenElements: true };

function renderSiteIcon(host, displayName) {
  const login = { url: `https://${host}`, host };
  return render(<SiteIcon item={{ displayName, login, service: findService(login) }} />);
}

describe('SiteIcon', () => {
  it('draws the logo of a catalogued service on its brand colour', async () => {
    await renderSiteIcon('netflix.com', 'Netflix');

    expect(screen.getByTestId('site-logo', HIDDEN)).toHaveStyle({ backgroundColor: '#E50914' });
  });

  it.each([
    ['a service without a logo', 'login.yahoo.com', 'Yahoo', 'Y'],
    ['the registered name in a host', 'accounts.northbank.com', 'accounts.northbank.com', 'N'],
    ['a tenant', 'sam.github.io', 'sam.github.io', 'S'],
    ['a title', 'example.com', ' my forum', 'M'],
    ['an empty name', '', '', '?'],
  ])('draws the initial of %s', async (_description, host, displayName, expected) => {
    await renderSiteIcon(host, displayName);

    expect(screen.getByText(expected, HIDDEN)).toBeOnTheScreen();
  });
});
